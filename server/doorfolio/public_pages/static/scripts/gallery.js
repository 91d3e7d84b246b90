function initializeCarousel(carousel) {
  const track = carousel.querySelector('.carousel-track');
  const counter = carousel.querySelector('[data-photo-number]');
  const [previousButton, nextButton] = carousel.querySelectorAll('.carousel-arrow');
  const getSlideIndex = () => Math.round(track.scrollLeft / (track.clientWidth || 1));

  function updateControls() {
    counter.textContent = getSlideIndex() + 1;
    previousButton.disabled = track.scrollLeft < 1;
    nextButton.disabled = track.scrollLeft + track.clientWidth > track.scrollWidth - 2;
  }

  // Inside a scroll container, some browsers start a lazy image only once it is visible.
  function preloadNextSlides() {
    const slides = [...track.children].slice(getSlideIndex(), getSlideIndex() + 3);
    for (const slide of slides) slide.querySelector('img').loading = 'eager';
  }

  new ResizeObserver(updateControls).observe(track);
  track.addEventListener('scroll', updateControls);
  track.addEventListener('scroll', preloadNextSlides);
  previousButton.addEventListener('click', () => track.scrollBy(-track.clientWidth, 0));
  nextButton.addEventListener('click', () => track.scrollBy(track.clientWidth, 0));
}

function openPhotoViewer(index) {
  const viewer = document.querySelector('.viewer');
  const track = viewer.querySelector('.carousel-track');
  viewer.showModal();
  track.scrollTo({ left: index * track.clientWidth, behavior: 'instant' });
}

document.querySelectorAll('.carousel').forEach(initializeCarousel);
document.querySelectorAll('.gallery a').forEach((link, index) => {
  link.addEventListener('click', (event) => {
    openPhotoViewer(index);
    event.preventDefault();
  });
});
