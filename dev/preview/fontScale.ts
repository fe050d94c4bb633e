import { Dimensions } from 'react-native';

declare global {
  interface Window {
    setFontScale: (fontScale: number) => void;
  }
}

let currentFontScale = 1;

// A browser always reports a fontScale of 1. This listener precedes the app's, so they receive the simulated value.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = currentFontScale;
});

/** Simulates the phone's text size setting from the next resize on. It needs the browser's mobile emulation. */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  document.documentElement.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
}
