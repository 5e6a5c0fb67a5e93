const NATIVE_STYLE = `
  /* Text in a row shrinks by default in a browser but not on a phone, which would hide overflow.
     react-native-web gives each Text a dir attribute, and :where lets the app's own styles win. */
  :where(body [dir]) { flex-shrink: 0; min-width: 0; max-width: 100% }
  /* A native slider owns a horizontal drag. A browser would start a scroll, and then delay touch events. */
  [role=slider] { touch-action: pan-y }
  /* Otherwise a drag to the right navigates back in the browser's history. */
  html, body { overscroll-behavior: none }`;

export function emulateNativeLayout(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(NATIVE_STYLE);
  document.adoptedStyleSheets.push(styleSheet);
}
