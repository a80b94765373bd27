/**
 * The web stack hides a covered screen with `display: none`, where a list measures its rows as
 * empty and loses its scroll position. This preserves the layout, as the native stack does.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement("style");
  style.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
