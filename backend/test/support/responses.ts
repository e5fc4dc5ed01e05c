export function getStatusAndCode({ status, body }) {
  return [status, body.code];
}

export function getSortedStatuses(responses) {
  return responses.map(({ status }) => status).sort();
}
