import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text, type TextProps } from './Text';

interface LiveTextProps extends TextProps {
  children: string;
}

/** Text that a screen reader announces when it changes. With `role="alert"`, also when it appears. */
export function LiveText(props: LiveTextProps) {
  const { children: text, role } = props;
  const isScreenFocused = useIsFocused();
  const previousText = useRef(role === 'alert' ? null : text);

  useEffect(() => {
    if (isScreenFocused && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [isScreenFocused, text]);

  return <Text {...props} />;
}
