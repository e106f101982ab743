import type { ForwardRefRenderFunction } from 'react';
import type { TextProps, TextStyle } from 'react-native';

import { Dimensions, Text, TextInput } from 'react-native';

interface TextComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

function formatPercentage(scale: number): string {
  return `${scale * 100}%`;
}

/**
 * Emulates a phone's text size setting, which react-native-web does not implement: the window
 * reports `fontScale`, and text grows by it up to its `maxFontSizeMultiplier`. Chromium applies
 * `text-size-adjust` only to a mobile page.
 */
export function applyFontScale(fontScale: number): void {
  document.body.style.setProperty('text-size-adjust', formatPercentage(fontScale));

  function setWindowFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  for (const component of [Text, TextInput]) {
    limitFontScale(component as unknown as TextComponent, fontScale);
  }
}

function limitFontScale(component: TextComponent, fontScale: number): void {
  const renderText = component.render;
  component.render = (props, ref) => {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    if (!maxScale) {
      return renderText(props, ref);
    }
    const limit = { textSizeAdjust: formatPercentage(Math.min(fontScale, maxScale)) } as TextStyle;
    return renderText({ ...props, style: [props.style, limit] }, ref);
  };
}
