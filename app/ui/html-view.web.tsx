import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HtmlViewProps } from './html-view-props';

export function HtmlView({ html, title, style }: HtmlViewProps): ReactNode {
  return (
    <View style={style}>
      <iframe
        title={title}
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        referrerPolicy="no-referrer"
        srcDoc={`<base target="_blank">${html}`}
        style={{ flex: 1, minHeight: 0, border: 'none', backgroundColor: 'white' }}
      />
    </View>
  );
}
