import type { ReactNode } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { ContactEditor } from './contact-editor';

export function NewContactScreen({ route }: RootScreenProps<'NewContact'>): ReactNode {
  const { phone, email } = route.params;
  return <ContactEditor contact={{ phones: phone ? [phone] : [], emails: email ? [email] : [] }} />;
}
