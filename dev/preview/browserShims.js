// Makes react-native-web behave like a phone where the app depends on it.
import { BackHandler, Dimensions, StyleSheet, Text, TextInput } from 'react-native';

/** Scales text as a phone's text size setting does. Browsers have no such setting. */
function applyFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  for (const Component of [Text, TextInput]) {
    const renderComponent = Component.render;
    Component.render = (props, ref) => {
      const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
      const scale =
        props.allowFontScaling === false
          ? 1
          : Math.min(fontScale, props.maxFontSizeMultiplier ?? 1);
      const scaledStyle = {
        fontSize: fontSize && fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      };
      return renderComponent({ ...props, style: [props.style, scaledStyle] }, ref);
    };
  }
}

/** Makes the Escape key act as Android's back button. */
function emulateBackButton() {
  const handlers = [];
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  };
  const handleKey = ({ key }) => key === 'Escape' && handlers.some((handler) => handler());
  document.addEventListener('keydown', handleKey, { capture: true });
}

export function applyBrowserShims(fontScale) {
  emulateBackButton();

  // BottomSheetTextInput calls this on blur.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

  // On a phone, tapping a button leaves the focus in the text field.
  document.addEventListener('mousedown', (event) => {
    if (!event.target.matches('input, textarea')) event.preventDefault();
  });

  // A browser scrolls a clipped view to reveal a focused element, which would displace a sheet.
  const resetClippedScroll = ({ target }) => {
    if (target.tagName === 'DIV' && getComputedStyle(target).overflowY === 'hidden')
      target.scrollTop = 0;
  };
  document.addEventListener('scroll', resetClippedScroll, { capture: true });

  // Fields draw their own focus ring.
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; } * { scrollbar-width: none; }';
  document.head.append(style);

  if (fontScale !== 1) applyFontScale(fontScale);
}
