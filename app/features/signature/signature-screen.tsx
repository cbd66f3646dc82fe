import { getFileId } from '@inbox/core/models/file-urls';
import { renderEmailHtml } from '@inbox/core/rules/email-html';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { api, useBusiness, useDebouncedValue, useUploadFile } from '../../data';
import { HtmlView, ListSection, spacing } from '../../ui';
import { EditorScreen } from '../editing/editor-screen';
import { EditorTextField } from '../editing/editor-text-field';
import { useEditor } from '../editing/use-editor';
import { LogoField } from './logo-field';
import { signatureFormSchema, type Logo } from './signature-form';
import { useLogoUrl } from './use-logo-url';

const SAMPLE_BODY = 'Hi Sam,\n\nThanks for getting in touch. See you on Monday.';
const PREVIEW_DELAY_MS = 400;

export function SignatureScreen(): ReactNode {
  const { signature } = useBusiness();
  const uploadFile = useUploadFile();
  const [updateSignature] = api.useUpdateSignatureMutation();

  /** Returns the request's logoUploadId: undefined keeps the stored logo, and null removes it. */
  async function uploadLogo(logo: Logo): Promise<string | null | undefined> {
    if (logo.source !== 'device') return logo.source === 'none' ? null : undefined;
    const upload = await uploadFile({ uri: logo.uri, name: 'logo.png', contentType: 'image/png' });
    return upload.id;
  }

  const editor = useEditor({
    schema: signatureFormSchema,
    defaultValues: {
      name: signature.name,
      text: signature.text,
      logo: signature.logoUrl
        ? { source: 'server', fileId: getFileId(signature.logoUrl) }
        : { source: 'none' },
    },
    access: 'owner',
    saveValues: async ({ logo, ...content }) =>
      updateSignature({ ...content, logoUploadId: await uploadLogo(logo) }).unwrap(),
  });
  const { control } = editor.form;
  const { value: logo, onChange: setLogo } = useController({ control, name: 'logo' }).field;
  const [name, text] = useWatch({ control, name: ['name', 'text'] });
  const logoSource = useLogoUrl(logo);
  const html = renderEmailHtml({ body: SAMPLE_BODY, signature: { name, text }, logoSource });
  // The web view reloads, with a flash, whenever its document changes.
  const previewHtml = useDebouncedValue(html, PREVIEW_DELAY_MS);

  return (
    <EditorScreen editor={editor}>
      <LogoField logo={logo} isEditable={editor.isEditable} onChange={setLogo} />
      <EditorTextField editor={editor} name="name" label="Name" autoCapitalize="words" />
      <EditorTextField
        editor={editor}
        name="text"
        label="Signature text"
        placeholder="Phone, website, license number…"
        multiline
      />
      <ListSection title="How your emails look">
        <HtmlView title="Email preview" html={previewHtml} style={styles.preview} />
      </ListSection>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  // Mail is shown on white in both color schemes.
  preview: { height: 300, padding: spacing.sm, backgroundColor: 'white' },
});
