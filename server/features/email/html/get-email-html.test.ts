import type { SendMailOptions } from 'nodemailer';
import { createSolidPng } from '../../../../test/support/test-images';
import { receiveEmail, sendEmail } from '../../../../test/support/test-mail';
import { setUpTestServer } from '../../../../test/support/test-server';

const server = setUpTestServer();

async function receiveAndGetHtml(message: SendMailOptions) {
  const business = await server.createBusiness();
  await receiveEmail(server, { to: business.address, ...message });
  const [item] = await business.listNewestItems();
  return (await business.api.getEmailHtml({ id: item!.id })).html;
}

test('embeds an inline picture', async () => {
  const content = await createSolidPng();
  const html = await receiveAndGetHtml({
    html: '<img src="cid:leak%40example.org">',
    attachments: [{ cid: 'leak@example.org', filename: 'leak.png', content }],
  });

  expect(html).toContain(`<img src="data:image/png;base64,${content.toString('base64')}"`);
});

test('escapes the text of an email without HTML', async () => {
  expect(await receiveAndGetHtml({ text: 'Use <b> tags' })).toContain('Use &lt;b&gt; tags');
});

test('does not fold a forwarded message', async () => {
  const html = await receiveAndGetHtml({
    subject: 'Fwd: Quote',
    text: 'Fair?\n> It is $90.',
    html: 'Fair?<blockquote type="cite">It is $90.</blockquote>',
  });

  expect(html).not.toContain('<details');
});

test('does not serve the email of another business', async () => {
  const { id } = await sendEmail(await server.createBusiness());
  const { api } = await server.createBusiness();

  await expect(api.getEmailHtml({ id })).rejects.toMatchObject({ status: 404 });
});
