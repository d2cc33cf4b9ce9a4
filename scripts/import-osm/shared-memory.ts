import { cloneDeepWith } from 'es-toolkit';

/** Returns a deep copy whose typed arrays are in shared memory, so that sending it to a thread does not copy them. */
export function shareTypedArrays<Value>(value: Value): Value {
  return cloneDeepWith(value, (member) => {
    if (!ArrayBuffer.isView(member)) return undefined;
    const buffer = new SharedArrayBuffer(member.byteLength);
    new Uint8Array(buffer).set(new Uint8Array(member.buffer, member.byteOffset, member.byteLength));
    return Reflect.construct(member.constructor, [buffer]);
  });
}
