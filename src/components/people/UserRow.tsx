import type { ReactNode } from "react";
import { useDisplayName, useUser } from "@/hooks/useUser";
import { ListRow } from "../ui/ListRow";
import { UserAvatar } from "./UserAvatar";

interface UserRowProps {
  userId: string;
  /** Defaults to the user's handle. */
  caption?: string;
  trailing?: ReactNode;
  isSelected?: boolean;
  onPress?(): void;
}

export function UserRow({ userId, caption, ...rowProps }: UserRowProps) {
  const user = useUser(userId);
  return (
    <ListRow
      {...rowProps}
      title={useDisplayName(userId)}
      caption={caption ?? (user ? `@${user.handle}` : undefined)}
      isLoading={user === undefined}
      leading={<UserAvatar userId={userId} />}
    />
  );
}
