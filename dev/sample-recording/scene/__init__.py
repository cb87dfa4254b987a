"""A sunlit sideboard, modelled in metres with Z up. The wall behind it is the plane y = 0 and faces -Y."""
