import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { HtmlViewProps } from './html-view-props';
import { openExternalUrl } from './open-external-url';

const EXTERNAL_URL_PATTERN = /^(https?|mailto|tel):/i;

/** Lets only the inline document load in the web view, and hands links to the system. */
function handleLoadRequest({ url }: WebViewNavigation): boolean {
  if (EXTERNAL_URL_PATTERN.test(url)) openExternalUrl(url);
  return url.startsWith('about:blank');
}

/** Renders an HTML document with scripts disabled. Links open outside the app. */
export function HtmlView({ html, title, style }: HtmlViewProps): ReactNode {
  return (
    <View style={style}>
      <WebView
        accessibilityLabel={title}
        source={{ html }}
        javaScriptEnabled={false}
        incognito
        nestedScrollEnabled
        // WebView opens a URL outside `originWhitelist` itself, whatever its scheme.
        originWhitelist={['*']}
        setSupportMultipleWindows={false}
        onShouldStartLoadWithRequest={handleLoadRequest}
      />
    </View>
  );
}
