import type { StyleProp, ViewStyle } from 'react-native';

export interface HtmlViewProps {
  /** A complete HTML document. */
  html: string;
  /** Announced by screen readers. */
  title: string;
  /** Must give the view a height or `flex: 1`: with scripts off, the content cannot be measured. */
  style: StyleProp<ViewStyle>;
  /** Defaults to opening the link outside the app, which is all that a browser's sandbox allows. */
  onLinkPress?: (url: string) => void;
}
