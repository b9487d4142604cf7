/** The paths that the preview's server forwards to the API. */
export const API_ROUTES =
  '^/(health|manifest|media|quota|reports|voice)([/?]|$)';
