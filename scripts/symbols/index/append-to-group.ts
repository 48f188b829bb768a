/** Appends `value` to the group of `key`, unless the group already has it. */
export function appendToGroup<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key) ?? [];
  if (!group.includes(value)) {
    group.push(value);
  }
  groups.set(key, group);
}
