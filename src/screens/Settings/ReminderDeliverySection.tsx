export function ReminderDeliverySection(): null {
  return null;
}
