import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

/** In order: a URL can contain each of the others. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  // A path or query can hold a tile position, a uid or a token.
  [/(https?:\/\/)(?:[^\s/@]*@)?([^\s/?#]+)\S*/g, '$1$2'],
  [/[^\s"'<>(),;:]+(?:@|%40)[^\s"'<>(),;:]+/g, '[email]'],
  // An ID token, a refresh token, a uid or an encoded polyline: a long word that is not an identifier in the code.
  [/(?=[^\s"']*[\d?@`{|}~^\\])[^\s"']{24,}/g, '[token]'],
  [/-?\d{1,3}[.,]\d{2,}/g, '[number]'],
];

function redactText(text: string | undefined): string | undefined {
  return text && REDACTIONS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

/** Keeps when and what kind of thing happened, and of a request only its method, status and host. */
export function redactBreadcrumb({ type, category, level, timestamp, data }: Breadcrumb): Breadcrumb {
  const request = type === 'http' && {
    method: data?.method,
    status_code: data?.status_code,
    url: redactText(data?.url),
  };
  return { type, category, level, timestamp, ...(request && { data: request }) };
}

/** Removes e-mail addresses, tokens and positions from an event, and the fields that can hold arbitrary data. */
export function redactEvent({ user, request, extra, ...event }: ErrorEvent): ErrorEvent {
  return {
    ...event,
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({ ...exception, value: redactText(exception.value) })),
    },
    // The native SDK adds its own breadcrumbs to the event, without passing them to `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.map(redactBreadcrumb),
  };
}
