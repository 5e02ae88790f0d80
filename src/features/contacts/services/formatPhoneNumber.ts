const SWISS_NUMBER_PATTERN = /^(\+41|0)(\d{2})(\d{3})(\d{2})(\d{2})$/;

/** Groups a Swiss `phoneNumber` as "+41 44 411 84 11" or "044 411 84 11"; returns others as is. */
export function formatPhoneNumber(phoneNumber: string): string {
  const groupedForm = phoneNumber.startsWith('+') ? '$1 $2 $3 $4 $5' : '$1$2 $3 $4 $5';
  return phoneNumber.replace(SWISS_NUMBER_PATTERN, groupedForm);
}
