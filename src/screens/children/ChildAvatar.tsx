import { Avatar } from '@/components/Avatar';
import { getChildName, type NamedChild } from '@/domain/child/childName';
import type { Color } from '@/styles/tokens';
import type { Id } from '@/types/api';

interface ChildAvatarProps {
  child: NamedChild & { id: Id };
  size?: number;
  color?: Color;
}

export function ChildAvatar({ child, ...avatarProps }: ChildAvatarProps) {
  return <Avatar id={child.id} name={getChildName(child)} {...avatarProps} />;
}
