// React Native provides this global, and its type definitions omit it.
interface Performance {
  now(): number;
}

declare var performance: Performance;
