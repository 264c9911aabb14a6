export const FOCUS_LABELS = {
  stress: 'Stress relief',
  sleep: 'Sleep',
  confidence: 'Confidence',
  gratitude: 'Gratitude',
  motivation: 'Motivation',
};

export const FOCUSES = Object.keys(FOCUS_LABELS);
