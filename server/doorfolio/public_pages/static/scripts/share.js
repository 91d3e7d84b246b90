async function sharePage() {
  const url = document.querySelector('link[rel=canonical]').href;
  if (!navigator.share) return copyLink(url);
  try {
    await navigator.share({ title: document.title, url });
  } catch (error) {
    // AbortError means that the visitor closed the share sheet.
    if (error.name !== 'AbortError') await copyLink(url);
  }
}

async function copyLink(url) {
  const toast = document.querySelector('.toast');
  try {
    await navigator.clipboard.writeText(url);
    toast.textContent = toast.dataset.copiedText;
    setTimeout(() => toast.replaceChildren(), 3000);
  } catch {
    // Plain HTTP origins and some in-app browsers deny clipboard access.
    prompt(toast.dataset.promptText, url);
  }
}

document.querySelector('[data-event=share]')?.addEventListener('click', sharePage);
