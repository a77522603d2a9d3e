const POLL_INTERVAL_MS = 700;
const BYTES_PER_MEGABYTE = 1024 * 1024;

function followColorScheme() {
  const darkScheme = window.matchMedia('(prefers-color-scheme: dark)');
  const applyScheme = () => {
    document.documentElement.dataset.bsTheme = darkScheme.matches ? 'dark' : 'light';
  };
  darkScheme.addEventListener('change', applyScheme);
  applyScheme();
}

/** Replaces the `[data-pending]` section with the server's version until its job is done. */
async function pollPendingSection() {
  const section = document.querySelector('[data-pending]');
  if (!section) return;

  try {
    const response = await fetch(window.location.href);
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    section.replaceWith(page.getElementById(section.id) ?? section);
  } catch (error) {
    console.warn('Polling failed and will be retried.', error);
  }
  setTimeout(pollPendingSection, POLL_INTERVAL_MS);
}

function warnAboutUnsavedChanges(form) {
  let hasUnsavedChanges = form.dataset.unsaved === 'true';
  form.addEventListener('input', () => (hasUnsavedChanges = true));
  form.addEventListener('submit', () => (hasUnsavedChanges = false));
  window.addEventListener('beforeunload', (event) => {
    if (hasUnsavedChanges) event.preventDefault();
  });
}

function limitFileSize(input) {
  input.addEventListener('change', () => {
    const maxMegabytes = Number(input.dataset.maxMegabytes);
    const isTooLarge = input.files[0]?.size > maxMegabytes * BYTES_PER_MEGABYTE;
    input.setCustomValidity(isTooLarge ? `The file is larger than ${maxMegabytes} MB.` : '');
    if (isTooLarge) input.reportValidity();
  });
}

// This script runs before the first paint, so that a dark page never flashes white.
followColorScheme();

document.addEventListener('DOMContentLoaded', () => {
  document.querySelectorAll('form[data-unsaved]').forEach(warnAboutUnsavedChanges);
  document.querySelectorAll('input[data-max-megabytes]').forEach(limitFileSize);
  setTimeout(pollPendingSection, POLL_INTERVAL_MS);
});
