import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { HtmlViewProps } from './html-view-props';
import { showErrorToast } from './toasts';

const EXTERNAL_URL_PATTERN = /^(https?|mailto|tel):/i;

/** Lets only the inline document load in the web view, and hands links to the system. */
function handleLoadRequest({ url }: WebViewNavigation): boolean {
  if (EXTERNAL_URL_PATTERN.test(url)) {
    Linking.openURL(url).catch(() => showErrorToast('Couldn’t open the link'));
  }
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
        // WebView opens a URL outside `originWhitelist` itself, whatever its scheme.
        originWhitelist={['*']}
        setSupportMultipleWindows={false}
        onShouldStartLoadWithRequest={handleLoadRequest}
      />
    </View>
  );
}
