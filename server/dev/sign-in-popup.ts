import type { RequestHandler } from 'express';

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** These would detach the popup from the preview and block the redirect to it. */
const OMITTED_HEADERS = [
  'Cross-Origin-Opener-Policy',
  'Content-Security-Policy',
];

/**
 * A browser cannot follow the hosted sign-in's redirect to gatepost://. For a
 * request with a local `preview_origin`, this redirects to that origin instead,
 * with the callback URL as the fragment.
 */
export const redirectSignInToPreview: RequestHandler = (
  request,
  response,
  next,
) => {
  const previewOrigin = request.query.preview_origin;
  if (
    typeof previewOrigin === 'string' &&
    LOCAL_ORIGIN_PATTERN.test(previewOrigin)
  ) {
    const setHeader = response.setHeader.bind(response);
    response.setHeader = (name, value) => {
      if (name === 'Location') {
        return setHeader(name, `${previewOrigin}/favicon.ico#${String(value)}`);
      }
      return OMITTED_HEADERS.includes(name) ? response : setHeader(name, value);
    };
  }
  next();
};
