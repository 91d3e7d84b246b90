const { propertyId, profilePath } = document.body.dataset;

// In session storage the flag covers the tab's later pages and stays out of copied links.
function storePreviewFlag() {
  const url = new URL(location.href);
  if (url.searchParams.get('preview') !== '1') return;
  sessionStorage.setItem('previewedProfile', profilePath);
  url.searchParams.delete('preview');
  history.replaceState(null, '', url);
}

function postEvent(type) {
  const isFromProfile = document.referrer.split('?')[0] === location.origin + profilePath;
  fetch('/stats/events', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ propertyId, type, source: isFromProfile ? 'profile' : 'direct' }),
    priority: 'low',
    // A contact button leaves the page before the request completes.
    keepalive: true,
  });
}

storePreviewFlag();
if (propertyId && sessionStorage.getItem('previewedProfile') !== profilePath) {
  postEvent('view');
  for (const control of document.querySelectorAll('[data-event]')) {
    control.addEventListener('click', () => postEvent(control.dataset.event));
  }
}
