/**
 * The web stack hides a covered screen with `display: none`, where a list measures its rows as
 * empty and loses its scroll position. A phone keeps the screen laid out, and so does this.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement("style");
  style.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
