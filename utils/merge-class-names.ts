import { type ClassValue, clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

const mergeTailwindClasses = extendTailwindMerge<"border-curve">({
  extend: {
    classGroups: { "border-curve": ["border-continuous"] },
    theme: { radius: ["card", "tile"], shadow: ["card", "floating"] },
  },
});

/** Joins class names. Of two that set the same property, the later one is kept. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
