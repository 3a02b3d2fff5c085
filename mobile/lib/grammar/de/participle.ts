/** Whether the participle starts with "ge". The dictionary tags the exceptions with an `x`. */
export function takesGe(verb: string) {
  return !/^(?:be|emp|ent|er|ge|miss|ver|zer|über|unter|wider|wieder)|ieren$/.test(verb)
}
