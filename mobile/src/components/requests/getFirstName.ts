export function getFirstName(fullName: string): string {
  const [firstName = fullName] = fullName.split(/\s+/);
  return firstName;
}
