function markInteraction() {
  document.body.classList.add('has-interaction');
}

function preloadSecondPhoto() {
  document.querySelector('.gallery li + li img')?.setAttribute('loading', 'eager');
}

for (const type of ['pointerdown', 'keydown', 'scroll']) {
  window.addEventListener(type, markInteraction, { capture: true, once: true });
}
window.addEventListener('load', preloadSecondPhoto);
