/** Ionicons exports each drawing as a data address. */
export const svgOf = (icon: string): string => icon.slice(icon.indexOf('<svg'));

/** `icon` comes from `ionicons/icons`. It is decoration: the text or label beside it says what it means. */
export function Icon({ icon, className = 'size-5' }: { icon: string; className?: string }) {
  return (
    <span
      aria-hidden
      className={`inline-flex shrink-0 ${className}`}
      dangerouslySetInnerHTML={{ __html: svgOf(icon) }}
    />
  );
}
