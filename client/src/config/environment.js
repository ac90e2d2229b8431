/** The API's address until the user enters another on the sign-in screen. */
export const DEFAULT_SERVER_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';
