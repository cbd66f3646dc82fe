import { randomUUID } from 'node:crypto';
import { UNAUTHORIZED_CLOSE_CODE } from '@inbox/core/contract/socket';
import { CUSTOMER_PHONE, type TestBusiness } from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';
import {
  addTeammate,
  inviteTeammate,
  type TestTeammate,
} from '../../../test/support/test-teammate';
import { writeWorkspace } from '../../platform/workspace-write';
import { listSubscribedDevices } from '../notifications/send-alert';
import { removeTeammates } from './remove-members';

const server = setUpTestServer();
let business: TestBusiness;
let teammate: TestTeammate;

beforeEach(async () => {
  business = await server.createBusiness();
  teammate = await addTeammate(server, business);
});

const removeTeammate = () => business.api.removeMember({ id: teammate.memberId });

test('removal invalidates the token', async () => {
  await removeTeammate();

  await expect(teammate.api.getAccount()).rejects.toMatchObject({ status: 401 });
});

test('removal closes the socket', async () => {
  const socket = await teammate.connectSocket();
  await removeTeammate();

  expect(await socket.closed).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('removal unsubscribes the device from rings and alerts', async () => {
  await removeTeammate();

  const devices = await listSubscribedDevices(server.context.db, business.workspaceId, 'calls');
  expect(devices.map((device) => device.deviceId)).toEqual([business.deviceId]);
});

test('the display name stays on past replies', async () => {
  await teammate.api.updateDisplayName({ displayName: 'Sammy' });
  await teammate.api.sendText({ id: randomUUID(), to: CUSTOMER_PHONE, body: 'On my way' });
  await removeTeammate();

  const [reply] = await business.listNewestItems();
  const { members } = await business.api.listMembers();
  expect(members.find(({ id }) => id === reply.handledByMemberId)).toMatchObject({
    displayName: 'Sammy',
    status: 'removed',
  });
});

test('a teammate who is invited again keeps their member ID', async () => {
  await removeTeammate();

  const { memberId } = await addTeammate(server, business, { email: teammate.email });
  expect(memberId).toBe(teammate.memberId);
});

test('a repeated removal keeps the session in another workspace', async () => {
  await removeTeammate();
  const { api } = await addTeammate(server, await server.createBusiness(), {
    email: teammate.email,
  });
  await removeTeammate();

  await expect(api.getAccount()).resolves.toMatchObject({ email: teammate.email });
});

test('the owner cannot be removed', async () => {
  await expect(business.api.removeMember({ id: business.memberId })).rejects.toMatchObject({
    code: 'is_owner',
  });
});

test('the owner of another workspace cannot remove the teammate', async () => {
  const otherBusiness = await server.createBusiness();

  await expect(otherBusiness.api.removeMember({ id: teammate.memberId })).rejects.toMatchObject({
    status: 404,
  });
});

test('removeTeammates leaves only the owner', async () => {
  await inviteTeammate(server, business);
  await writeWorkspace(server.context, business.workspaceId, (write) =>
    removeTeammates(server.context, write),
  );

  const { members } = await business.api.listMembers();
  expect(members.map((member) => member.status)).toEqual(['active', 'removed', 'removed']);
});
