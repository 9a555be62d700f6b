import { useEffect } from 'react';

const ARROW_STEPS: Readonly<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

const OPTION_SELECTOR = '[role=radio], [role=tab]';

function findAdjacentOption(option: HTMLElement, step: number): HTMLElement | undefined {
  const group = option.closest('[role=radiogroup], [role=tablist]');
  const options = [...(group?.querySelectorAll<HTMLElement>(OPTION_SELECTOR) ?? [])];
  return options.at((options.indexOf(option) + step) % options.length);
}

function handleKeyDown(event: KeyboardEvent): void {
  const { key, target } = event;
  if (!(target instanceof HTMLDivElement) || event.altKey || event.metaKey) return;
  const step = ARROW_STEPS[key];
  if (key === ' ' && target.matches(`[role=checkbox], [role=switch], ${OPTION_SELECTOR}`)) {
    event.preventDefault();
    if (!event.repeat) target.click();
  } else if (step && target.matches(OPTION_SELECTOR)) {
    event.preventDefault();
    findAdjacentOption(target, step)?.focus();
  }
}

/** Adds the keys that ARIA expects of check boxes, radios and tabs. React Native for Web gives them only Enter. */
export function useControlKeys(): void {
  useEffect(() => {
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);
}
