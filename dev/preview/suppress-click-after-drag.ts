const DRAG_THRESHOLD_PX = 10;

/** A mouse drag ends in a click, which a finger's swipe does not: a swiped row would also open. */
export function suppressClickAfterDrag() {
  let pointerDownX = 0;
  function recordPointerDown(event: PointerEvent) {
    pointerDownX = event.clientX;
  }
  function stopDraggedClick(event: MouseEvent) {
    // A click from the keyboard has a `detail` of 0 and no position.
    if (event.detail > 0 && Math.abs(event.clientX - pointerDownX) > DRAG_THRESHOLD_PX) {
      event.stopPropagation();
    }
  }
  document.addEventListener('pointerdown', recordPointerDown, { capture: true });
  document.addEventListener('click', stopDraggedClick, { capture: true });
}
