function stopClick(event: MouseEvent): void {
  event.stopPropagation();
}

/** Stops the click that a browser fires right after a mouse swipe is released. */
export function cancelPress(): void {
  document.addEventListener('click', stopClick, { capture: true });
  setTimeout(() => document.removeEventListener('click', stopClick, { capture: true }));
}
