import { Column, Skeleton, SkeletonGroup } from '../../components';
import { radii, useLayout } from '../../theme';

const CARD_HEIGHTS = [182, 214, 170];

export function DashboardSkeleton() {
  const { gap } = useLayout();

  return (
    <SkeletonGroup>
      <Column gap={gap}>
        {CARD_HEIGHTS.map(height => (
          <Skeleton key={height} width="100%" height={height} radius={radii.card} />
        ))}
      </Column>
    </SkeletonGroup>
  );
}
