import { isIPv6 } from 'node:net';

const groupsOf = (text) => (text ? text.split(':') : []);

/** The sender that an IP address stands for. One IPv6 subscriber owns a whole /64 and can use any address in it. */
export function networkOf(ip) {
  if (!isIPv6(ip)) return ip;
  if (ip.includes('.')) return groupsOf(ip).at(-1);
  const [head, tail = []] = ip.split('%')[0].split('::').map(groupsOf);
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail];
  const prefix = groups.slice(0, 4).map((group) => parseInt(group, 16).toString(16));
  return `${prefix.join(':')}::/64`;
}
