import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { HtmlView } from './html-view';

function getWebViewProps() {
  render(<HtmlView title="Email" html="<p>Hello</p>" style={{ height: 100 }} />);
  return screen.getByLabelText('Email').props;
}

test('disables scripts', () => {
  expect(getWebViewProps().javaScriptEnabled).toBe(false);
});

test('opens a web link outside the app', () => {
  const url = 'https://example.com/quote';
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

  expect(getWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('ignores a link with another scheme', () => {
  expect(getWebViewProps().onShouldStartLoadWithRequest({ url: 'otherapp://pay' })).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});
