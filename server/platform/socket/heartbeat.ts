import { UNAUTHORIZED_CLOSE_CODE } from '@inbox/core/contract/socket';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { sendMessage, type Connection } from './connection-registry';

/** Sends each connection its workspace's sequence, or closes it if its access has been revoked. */
export async function announceSequences(db: Database, connections: Connection[]): Promise<void> {
  if (connections.length === 0) return;
  const deviceIds = connections.map(({ device }) => device.deviceId);
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('members', 'members.userId', 'sessions.userId')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select(['sessions.id as deviceId', 'members.id as memberId', 'workspaces.sequence'])
    .where('sessions.id', '=', sql<string>`any(${deviceIds})`)
    .where('members.status', '=', 'active')
    .execute();
  const rowsByDeviceId = new Map(rows.map((row) => [row.deviceId, row]));

  for (const connection of connections) {
    const row = rowsByDeviceId.get(connection.device.deviceId);
    if (row?.memberId === connection.device.memberId) {
      sendMessage(connection, { type: 'sequence', sequence: row.sequence });
    } else {
      connection.socket.close(UNAUTHORIZED_CLOSE_CODE);
    }
  }
}

/** Terminates the connections that did not answer the previous ping, and pings the others. */
export function pingConnections(connections: Connection[]): void {
  for (const connection of connections) {
    if (connection.isResponsive) connection.socket.ping();
    else connection.socket.terminate();
    connection.isResponsive = false;
  }
}
