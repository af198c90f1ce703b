<resources>
    <color name="brand">#C93D14</color>
    <color name="surface">#FFFFFF</color>
</resources>
