// React Native for Web's announceForAccessibility does nothing, so the page keeps a live region of its own.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('role', 'status');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(message: string): void {
  // Spoken by its label, so that the words are not found a second time by a search of the page.
  const spoken = document.createElement('span');
  spoken.setAttribute('role', 'img');
  spoken.setAttribute('aria-label', message);
  region.replaceChildren(spoken);
}
