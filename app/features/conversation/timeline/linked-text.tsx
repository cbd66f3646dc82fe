import { useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text as NativeText } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { copyText, openExternalUrl, Text, type TextProps } from '../../../ui';
import { splitTextByLinks, type TextLink } from './text-links';
import { useTimelineActions } from './timeline-actions';

const ACCESSIBILITY_ACTIONS = [{ name: 'copy', label: 'Copy' }];

interface LinkedTextProps extends Pick<TextProps, 'variant' | 'color' | 'accessibilityHint'> {
  text: string;
  /** What a long press copies, if `text` is only an excerpt. */
  fullText?: string;
  style?: StyleProp<ViewStyle>;
}

/** A message's text, with tappable links, numbers and addresses. A long press copies it. */
export function LinkedText({
  text,
  fullText = text,
  style,
  ...textProps
}: LinkedTextProps): ReactNode {
  const { showAddressMenu } = useTimelineActions();
  const spans = useMemo(() => splitTextByLinks(text), [text]);
  const copyFullText = (): void => void copyText(fullText);

  function openLink({ kind, target }: TextLink): void {
    if (kind === 'url') openExternalUrl(target);
    else showAddressMenu(target);
  }

  return (
    // As an accessibility element, the Pressable would hide the links from screen readers.
    <Pressable accessible={false} tabIndex={-1} style={style} onLongPress={copyFullText}>
      <Text
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={copyFullText}
        {...textProps}
      >
        {spans.map(({ text: spanText, link }, index) =>
          link ? (
            <NativeText
              key={index}
              role="link"
              style={styles.link}
              onPress={() => openLink(link)}
              onLongPress={copyFullText}
            >
              {spanText}
            </NativeText>
          ) : (
            spanText
          ),
        )}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
