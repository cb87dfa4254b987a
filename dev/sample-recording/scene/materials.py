"""Procedural materials. Colors are sRGB hex strings and noise frequencies are per metre."""

from bpy.types import Material

from scene.shader_graph import ShaderGraph


def create_plain(color: str, roughness: float = 0.6, metallic: float = 0) -> Material:
    graph = ShaderGraph("Plain")
    graph.set_surface({"Base Color": color, "Roughness": roughness, "Metallic": metallic})
    return graph.material


def create_brass() -> Material:
    return create_plain("#DDB870", roughness=0.27, metallic=1)


def create_plaster() -> Material:
    graph = ShaderGraph("Plaster")
    color = graph.add_ramp(graph.add_noise(5, detail=7), {0.28: "#65796F", 0.72: "#7C8E83"})
    graph.set_surface({"Base Color": color, "Roughness": 0.85, "Specular": 0.15})
    graph.add_bump(graph.add_noise(30, detail=4), 0.003)
    return graph.material


def create_wood(dark_color: str, light_color: str, is_grain_vertical: bool = False) -> Material:
    graph = ShaderGraph("Wood")
    axis_scale = (1, 1, 0.055) if is_grain_vertical else (0.055, 1, 1)
    rings = graph.add_math("FRACT", graph.add_math("MULTIPLY", graph.add_noise(9, 0.3, axis_scale), 17))
    ring_color = graph.add_ramp(rings, {0: dark_color, 0.2: light_color, 0.5: light_color, 1: dark_color})
    pores = graph.add_ramp(graph.add_noise(190, 2, axis_scale), {0.3: "#C0B0A2", 0.58: "#FFFFFF"})
    board_tone = graph.add_ramp(graph.add_node("ObjectInfo", {}).outputs["Random"], {0: "#E2DCD6", 1: "#FFFFFF"})
    color = graph.multiply_colors(graph.multiply_colors(ring_color, pores), board_tone)
    graph.set_surface({"Base Color": color, "Roughness": 0.3, "Specular": 0.5})
    return graph.material


def create_glaze(dark_color: str, light_color: str, roughness: float = 0.14) -> Material:
    """Return speckled stoneware with vertical glaze runs and horizontal throwing rings."""
    graph = ShaderGraph("Glaze")
    runs = graph.add_ramp(graph.add_noise(36, 3, (1, 1, 0.3)), {0.3: dark_color, 0.7: light_color})
    speckles = graph.add_ramp(graph.add_noise(420), {0.74: "#FFFFFF", 0.8: "#8A6C52"})
    graph.set_surface({"Base Color": graph.multiply_colors(runs, speckles), "Roughness": roughness})
    graph.add_bump(graph.add_noise(120, 0, (0.1, 0.1, 1)), 0.0006)
    return graph.material


def create_peel(dark_color: str, light_color: str) -> Material:
    graph = ShaderGraph("Peel")
    color = graph.add_ramp(graph.add_noise(24, detail=3), {0.3: dark_color, 0.7: light_color})
    pores = graph.add_noise(300)
    pore_tint = graph.add_ramp(pores, {0.25: "#E2D4C0", 0.5: "#FFFFFF"})
    graph.set_surface({"Base Color": graph.multiply_colors(color, pore_tint), "Roughness": 0.3})
    graph.add_bump(pores, 0.0009)
    return graph.material


def create_foliage(dark_color: str, light_color: str) -> Material:
    graph = ShaderGraph("Foliage")
    across, along, _ = graph.add_node("SeparateXYZ", {0: graph.coordinates["UV"]}).outputs
    midrib_distance = graph.add_math("ABSOLUTE", graph.add_math("SUBTRACT", across, 0.5))
    vein_distance = graph.add_math("PINGPONG", graph.add_math("MULTIPLY_ADD", midrib_distance, -0.4, along), 0.06)
    distance = graph.add_math("MINIMUM", midrib_distance, graph.add_math("MULTIPLY_ADD", vein_distance, 2, 0.022))
    veins = graph.add_ramp(distance, {0: "#FFFFE0", 0.045: "#A8BCAC"})
    blade = graph.add_ramp(graph.add_noise(22, detail=2), {0.3: dark_color, 0.7: light_color})
    graph.set_surface({"Base Color": graph.multiply_colors(blade, veins), "Roughness": 0.38})
    graph.add_bump(graph.add_noise(110, detail=1), 0.0012)
    graph.add_translucency("#8AA232", 0.16)
    return graph.material


def create_linen(color: str, stripe_color: str = "#FFFFFF") -> Material:
    graph = ShaderGraph("Linen")
    weave = graph.add_math("ADD", graph.add_noise(520, 0, (1, 0.08, 0.08)), graph.add_noise(520, 0, (0.08, 1, 1)))
    threads = graph.add_ramp(graph.add_math("MULTIPLY", weave, 0.5), {0.3: "#D6D2CA", 0.62: "#FFFFFF"})
    across = graph.add_node("SeparateXYZ", {0: graph.coordinates["UV"]}).outputs["X"]
    is_in_border = graph.add_math("COMPARE", graph.add_math("PINGPONG", across, 0.5), 0.16, 0.06)
    is_in_stripe = graph.add_math("LESS_THAN", graph.add_math("PINGPONG", across, 0.02), 0.009)
    stripes = graph.add_ramp(graph.add_math("MULTIPLY", is_in_border, is_in_stripe), {0: "#FFFFFF", 1: stripe_color})
    base_color = graph.multiply_colors(graph.multiply_colors(color, threads), stripes)
    graph.set_surface({"Base Color": base_color, "Roughness": 0.9, "Specular": 0.1})
    return graph.material


def create_lampshade_paper() -> Material:
    graph = ShaderGraph("Lampshade paper")
    graph.set_surface({"Base Color": "#DAD2C2", "Roughness": 0.9, "Specular": 0.1})
    graph.add_translucency("#F6DDB0", 0.42)
    return graph.material
