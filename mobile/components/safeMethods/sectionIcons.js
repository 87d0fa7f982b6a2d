/** The `icon` and `tone` props of each safe method section. */
export const SECTION_ICONS = {
  cross_contamination: { icon: 'swap-horizontal', tone: 'success' },
  cleaning: { icon: 'spray-bottle', tone: 'purple' },
  chilling: { icon: 'snowflake', tone: 'blue' },
  cooking: { icon: 'fire', tone: 'orange' },
  management: { icon: 'clipboard-check-outline', tone: 'neutral' },
};
