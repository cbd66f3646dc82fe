import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { HtmlViewProps } from './html-view-props';
import { openExternalUrl } from './open-external-url';

const EXTERNAL_URL_PATTERN = /^(https?|mailto|tel):/i;

/** Renders an HTML document with scripts disabled. */
export function HtmlView({
  html,
  title,
  style,
  onLinkPress = openExternalUrl,
}: HtmlViewProps): ReactNode {
  /** Lets only the inline document load in the web view. */
  function handleLoadRequest({ url }: WebViewNavigation): boolean {
    if (EXTERNAL_URL_PATTERN.test(url)) onLinkPress(url);
    return url.startsWith('about:blank');
  }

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
