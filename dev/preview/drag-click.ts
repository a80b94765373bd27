const MAX_CLICK_DISTANCE = 10;

/** A browser ends a mouse drag with a click, which would open a row that was only swiped. */
export function suppressClickAfterDrag(): void {
  let startX = 0;
  addEventListener("pointerdown", ({ clientX }) => (startX = clientX), { capture: true });
  addEventListener(
    "click",
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
