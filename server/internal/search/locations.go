package search

import (
	"cmp"
	"math"
	"slices"

	"github.com/RoaringBitmap/roaring/v2"
)

const (
	earthRadiusKm = 6371
	maxLeafSize   = 32
	// findNearest measures a group of up to this size directly, and starts at firstRadiusKm for a larger one.
	maxDirectGroupSize = 256
	firstRadiusKm      = 0.05
)

// vector is a point on the unit sphere, or inside it.
// The chord between two points is twice the root of their haversine, so comparing chords orders
// providers exactly as the haversine formula does, without trigonometry per provider.
type vector [3]float64

func newVector(location Location) vector {
	sinLat, cosLat := math.Sincos(location.Lat * math.Pi / 180)
	sinLng, cosLng := math.Sincos(location.Lng * math.Pi / 180)
	return vector{cosLat * cosLng, cosLat * sinLng, sinLat}
}

func measureChord(a, b *vector) float64 {
	x, y, z := a[0]-b[0], a[1]-b[1], a[2]-b[2]
	return math.Sqrt(x*x + y*y + z*z)
}

func convertChordToKm(chord float64) float64 { return 2 * earthRadiusKm * math.Asin(chord/2) }

func convertKmToChord(km float64) float64 { return 2 * math.Sin(km/earthRadiusKm/2) }

// locationTree is a ball tree. A radius search takes whole balls at once, so it yields every match,
// for the total count and the other filters, while it measures only the providers near its edge.
type locationTree struct {
	vectors []vector
	root    *ball
}

// ball holds the providers within the chord radius of center. A leaf has no children.
type ball struct {
	center    vector
	radius    float64
	positions []uint32
	// bits repeats positions if they outnumber its words, because it is then the faster form for a union.
	bits     bitSet
	children []*ball
}

// bitSet is an uncompressed set of positions, which takes them in any order far faster than a roaring bitmap.
type bitSet []uint64

func (t *locationTree) getWordCount() int { return len(t.vectors)/64 + 1 }

func (b bitSet) addPosition(position uint32) { b[position/64] |= 1 << (position % 64) }

func (b bitSet) addBall(node *ball) {
	for index, word := range node.bits {
		b[index] |= word
	}
	if node.bits == nil {
		for _, position := range node.positions {
			b.addPosition(position)
		}
	}
}

func newLocationTree(listings []*Listing) *locationTree {
	tree := &locationTree{vectors: make([]vector, len(listings))}
	positions := make([]uint32, len(listings))
	for position, listing := range listings {
		tree.vectors[position] = newVector(Location{Lat: listing.Lat, Lng: listing.Lng})
		positions[position] = uint32(position)
	}
	tree.root = tree.buildBall(positions)
	return tree
}

// buildBall splits positions across the longest side of their bounding box.
// It reorders them in place, so that all balls share one array.
func (t *locationTree) buildBall(positions []uint32) *ball {
	low, high := t.findBounds(positions)
	node := &ball{positions: positions}
	longestAxis := 0
	for axis := range node.center {
		node.center[axis] = (low[axis] + high[axis]) / 2
		if high[axis]-low[axis] > high[longestAxis]-low[longestAxis] {
			longestAxis = axis
		}
	}
	node.radius = measureChord(&node.center, &high)
	if len(positions) > t.getWordCount() {
		bits := make(bitSet, t.getWordCount())
		bits.addBall(node)
		node.bits = bits
	}
	if len(positions) <= maxLeafSize {
		return node
	}

	belowCount := 0
	for index, position := range positions {
		if t.vectors[position][longestAxis] < node.center[longestAxis] {
			positions[index], positions[belowCount] = positions[belowCount], position
			belowCount++
		}
	}
	// Providers at one point cannot be split.
	if belowCount > 0 {
		node.children = []*ball{t.buildBall(positions[:belowCount]), t.buildBall(positions[belowCount:])}
	}
	return node
}

func (t *locationTree) findBounds(positions []uint32) (low, high vector) {
	low, high = vector{1, 1, 1}, vector{-1, -1, -1}
	for _, position := range positions {
		for axis, value := range &t.vectors[position] {
			low[axis], high[axis] = min(low[axis], value), max(high[axis], value)
		}
	}
	return low, high
}

// findWithin returns the providers at most radiusKm from origin.
func (t *locationTree) findWithin(origin Location, radiusKm float64) *roaring.Bitmap {
	center, radius := newVector(origin), convertKmToChord(radiusKm)
	bits := make(bitSet, t.getWordCount())
	var visit func(node *ball)
	visit = func(node *ball) {
		distance := measureChord(&center, &node.center)
		switch {
		case distance-node.radius > radius:
		case distance+node.radius < radius:
			bits.addBall(node)
		case node.children == nil:
			for _, position := range node.positions {
				if measureChord(&center, &t.vectors[position]) <= radius {
					bits.addPosition(position)
				}
			}
		default:
			for _, child := range node.children {
				visit(child)
			}
		}
	}
	visit(t.root)
	return roaring.FromDense(bits, false)
}

type neighbor struct {
	position uint32
	chord    float64
}

// findNearest returns the count providers of group that are nearest to origin, by distance, then position.
// count must not exceed the size of group.
func (t *locationTree) findNearest(origin Location, group *roaring.Bitmap, count int) []neighbor {
	candidates := group
	if group.GetCardinality() > maxDirectGroupSize {
		for radiusKm := firstRadiusKm; radiusKm < nearRadiusKm; radiusKm *= 2 {
			if within := t.findWithin(origin, radiusKm); int(within.AndCardinality(group)) >= count {
				candidates = roaring.And(within, group)
				break
			}
		}
	}
	center := newVector(origin)
	neighbors := make([]neighbor, 0, candidates.GetCardinality())
	for position := range roaring.Values(candidates) {
		neighbors = append(neighbors, neighbor{position: position, chord: measureChord(&center, &t.vectors[position])})
	}
	slices.SortFunc(neighbors, func(a, b neighbor) int {
		return cmp.Or(cmp.Compare(a.chord, b.chord), cmp.Compare(a.position, b.position))
	})
	return neighbors[:count]
}
