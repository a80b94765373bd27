/**
 * A browser scrolls even `overflow: hidden` views to reveal a focused field, which would offset a
 * sheet during its opening animation.
 */
export function preventClippedScroll(): void {
  addEventListener(
    "scroll",
    ({ target }) => {
      if (target instanceof HTMLElement && getComputedStyle(target).overflowY === "hidden") {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
