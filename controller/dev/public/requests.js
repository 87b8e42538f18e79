const pageError = document.querySelector('#page-error');

export function showPageError(message) {
  pageError.textContent = message;
  pageError.hidden = false;
}

export function hidePageError() {
  pageError.hidden = true;
}

/** Returns the response, or shows the failure and returns undefined. */
export async function sendRequest(method, path, body) {
  try {
    const response = await fetch(path, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error((await response.json()).detail);
    hidePageError();
    return response;
  } catch (error) {
    showPageError(`That didn’t work: ${error.message}`);
    return undefined;
  }
}
