@tailwind base;
@tailwind components;
@tailwind utilities;

/* NativeWind drops Tailwind's font-variant-numeric, so a phone gets the style directly. */
.tabular-nums {
  -rn-font-variant: tabular-nums;
}
