// These functions are serialized and run in the page, so each must be self-contained.

/** Emulates a phone's 200% text setting, which react-native-web lacks, including `maxFontSizeMultiplier`. */
export function doubleTextSize() {
  function getScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return 2;
  }
  new MutationObserver(() => {
    const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')].filter(
      (element) => getScale(element) > 1,
    );
    for (const element of elements) element.style.fontSize = '';
    const sizes = elements.map(
      (element) => parseFloat(getComputedStyle(element).fontSize) * getScale(element),
    );
    elements.forEach((element, index) => (element.style.fontSize = `${sizes[index]}px`));
  }).observe(document, { childList: true, subtree: true });
}

/** Lists text that leaves its container or the screen, text that overlaps other text, and controls under 44 points. */
export async function listLayoutFaults() {
  // Virtualized lists position their rows over several frames.
  for (let frame = 0; frame < 10; frame += 1) await new Promise(requestAnimationFrame);
  const faults = [];
  const listVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const findScroller = (element) =>
    !element || /auto|scroll/.test(getComputedStyle(element).overflow)
      ? element
      : findScroller(element.parentElement);

  const texts = listVisible('div[dir=auto]').map((element) => ({
    element,
    box: element.getBoundingClientRect(),
    scroller: findScroller(element),
    label: element.textContent.slice(0, 30),
  }));
  texts.forEach(({ element, box, scroller, label }, index) => {
    const isInChipBar = scroller && getComputedStyle(scroller).overflowX === 'auto';
    const parentBox = element.parentElement.getBoundingClientRect();
    // Timeline blocks crop their labels on purpose.
    if (element.closest('[role=link]') || label === '') return;
    if (!isInChipBar && (box.left < -1 || box.right > innerWidth + 1)) faults.push(`Off screen: ${label}`);
    if (!scroller && (box.top < -1 || box.bottom > innerHeight + 1)) faults.push(`Off screen: ${label}`);
    if (box.right > parentBox.right + 1 || box.bottom > parentBox.bottom + 1)
      faults.push(`Outside its container: ${label}`);
    if (
      element.scrollWidth > element.clientWidth + 1 &&
      getComputedStyle(element).textOverflow !== 'ellipsis'
    )
      faults.push(`Clipped: ${label}`);
    if (scroller && !isInChipBar && scroller.clientHeight < Math.min(100, scroller.scrollHeight - 1))
      faults.push('A scrolling area is under 100 points tall');
    for (const other of texts.slice(0, index).filter((text) => text.scroller === scroller)) {
      const overlapWidth = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const overlapHeight = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      if (overlapWidth > 1 && overlapHeight > 1) faults.push(`Overlap: ${label} and ${other.label}`);
    }
  });

  for (const control of listVisible(
    '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], input, textarea',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.push(`Small target: ${control.ariaLabel}`);
  }
  return [...new Set(faults)];
}
