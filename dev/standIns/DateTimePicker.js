/** The native picker renders nothing in a browser. Like DateTimeSheet, this one works in UTC. */
export function PreviewDateTimePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  onValueChange,
}) {
  const [date, time] = value.toISOString().slice(0, 16).split('T');

  function handleChange(event) {
    const text = event.target.value;
    if (!text) return;
    onValueChange(event, new Date(mode === 'date' ? `${text}T${time}Z` : `${date}T${text}Z`));
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={mode === 'date' ? date : time}
      max={maximumDate?.toISOString().slice(0, 10)}
      onChange={handleChange}
      style={{
        font: '20px Figtree_400Regular',
        padding: 14,
        borderRadius: 15,
        border: '1px solid',
      }}
    />
  );
}
