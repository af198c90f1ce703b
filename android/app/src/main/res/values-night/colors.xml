<resources>
    <color name="surface">#181B20</color>
</resources>
