/**
 * Covers the place of a tap until the returned function is called. A second tap then reaches no text
 * field or link either, and a program that drives the browser can see that it has to wait.
 */
export function raiseShield(x: number, y: number, reach: number): () => void {
  const shield = document.body.appendChild(document.createElement('div'));
  shield.style.cssText = `position: fixed; z-index: 100000; cursor: pointer; border-radius: 50%;
    left: ${x - reach}px; top: ${y - reach}px; width: ${2 * reach}px; height: ${2 * reach}px`;
  // Otherwise it would take the focus from a field that the first tap opened.
  shield.onmousedown = (event) => event.preventDefault();
  return () => shield.remove();
}
