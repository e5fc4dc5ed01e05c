export const CAMEROON_CALLING_CODE = "+237";

export function isEmailIdentifier(identifier: string): boolean {
  return identifier.includes("@");
}

/** Groups a Cameroonian number as "+237 6 71 23 45 67". Returns any other identifier unchanged. */
export function formatIdentifier(identifier: string): string {
  const groups = /^(?:\+237|00237|237)?([26])(\d\d)(\d\d)(\d\d)(\d\d)$/.exec(
    identifier.replace(/[\s.-]/g, ""),
  );
  return groups ? [CAMEROON_CALLING_CODE, ...groups.slice(1)].join("\u00a0") : identifier;
}

/** Prefixes `callingCode` unless `text` has its own. The server normalises and validates the result. */
export function addCallingCode(callingCode: string, text: string): string {
  const number = text.trim();
  const hasCallingCode = /^\(?(\+|00)/.test(number);
  return number === "" || hasCallingCode || callingCode === CAMEROON_CALLING_CODE
    ? number
    : `${callingCode} ${number}`;
}

export function isForeignPhoneNumber(number: string): boolean {
  return /^(\+|00)(?!237)/.test(number.replace(/[\s(]/g, ""));
}
